// Babel inlines an SVG file as its source text. Metro resolves an image to an asset id.

declare module '*.svg' {
  const source: string;
  export default source;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}
