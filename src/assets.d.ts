// Metro resolves each of these imports to an asset module id.

declare module '*.ttf' {
  const assetModuleId: number;
  export default assetModuleId;
}

declare module '*.png' {
  const assetModuleId: number;
  export default assetModuleId;
}

declare module '*.pmtiles' {
  const assetModuleId: number;
  export default assetModuleId;
}

declare module '*.tsv' {
  const assetModuleId: number;
  export default assetModuleId;
}
