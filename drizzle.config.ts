import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "sqlite",
  casing: "snake_case",
  schema: "./apps/server/database/schema.ts",
  out: "./apps/server/database/migrations",
});
