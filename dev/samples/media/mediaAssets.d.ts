// Metro resolves each of these imports to an asset module id.

declare module '*.jpg' {
  const assetModuleId: number;
  export default assetModuleId;
}

declare module '*.mp4' {
  const assetModuleId: number;
  export default assetModuleId;
}

declare module '*.m4a' {
  const assetModuleId: number;
  export default assetModuleId;
}
