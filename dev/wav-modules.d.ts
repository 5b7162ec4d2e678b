declare module "*.wav" {
  /** Metro's asset id on a phone, and a URL in a browser. */
  const assetModule: number | string;
  export default assetModule;
}
