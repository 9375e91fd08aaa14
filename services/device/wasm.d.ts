/** Metro turns a WebAssembly file into its address on our server. */
declare module '*.wasm' {
  const url: string;
  export default url;
}
