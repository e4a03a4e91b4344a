declare module '*.woff2' {
  const assetUrl: string;
  export default assetUrl;
}

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}
