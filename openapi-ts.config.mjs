export default {
  input: './server/openapi.json',
  output: 'src/network/generated',
  logs: { level: 'silent', file: false },
  plugins: [
    '@hey-api/typescript',
    '@hey-api/sdk',
    { name: '@hey-api/client-axios', runtimeConfigPath: '../apiClient', throwOnError: true },
  ],
};
