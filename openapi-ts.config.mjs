import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "./server/openapi.json",
  output: "client/api/generated",
  plugins: [
    "@hey-api/typescript",
    { name: "@hey-api/client-axios", baseUrl: false, throwOnError: true },
    // The request interceptor in client/api/httpClient.ts adds the token.
    { name: "@hey-api/sdk", auth: false },
  ],
});
