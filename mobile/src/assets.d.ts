declare module '*.woff2' {
  const assetUrl: string;
  export default assetUrl;
}
