// The address is compiled into the bundles, so an export without it could never reach a server.
if (!/^https?:\/\/./.test(process.env.EXPO_PUBLIC_API_URL ?? '')) {
  console.error("Set EXPO_PUBLIC_API_URL to the server's PUBLIC_URL, such as https://api.example.");
  process.exit(1);
}
