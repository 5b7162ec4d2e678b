import { getConfig } from "expo/config";
import path from "node:path";

const { name, slug, version, scheme, userInterfaceStyle, web } = getConfig(path.dirname(__dirname)).exp;

export default { name, slug, version, scheme, userInterfaceStyle, web };
