import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "./server/openapi.yaml",
  output: "src/lib/api/generated",
  parser: { transforms: { readWrite: false } },
  plugins: [
    { name: "@hey-api/client-axios", throwOnError: true },
    "@hey-api/typescript",
    "@hey-api/sdk",
    { name: "@tanstack/react-query", mutationOptions: false },
  ],
});
