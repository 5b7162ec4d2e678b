export * from "./account";
export * from "./errors";
export * from "./health";
export * from "./language";
export * from "./limits";
export * from "./records";
export * from "./speech";
export * from "./usage";
