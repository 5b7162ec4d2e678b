/** Returns the text to show for each successive draft translation of one segment. */
export function createDraftStabilizer(): (translation: string) => string {
  let previous = "";
  let shown = "";
  return (translation) => {
    let length = 0;
    while (length < translation.length && translation[length] === previous[length]) length++;
    if (!shown) shown = translation.slice(0, Math.ceil(translation.length / 2));
    else if (length > shown.length) shown = translation.slice(0, length);
    previous = translation;
    return shown;
  };
}
