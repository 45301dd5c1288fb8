declare module '*.wasm' {
  /** A Metro asset, for `Asset.fromModule`. */
  const asset: number | string;
  export default asset;
}
