declare module '*.ttf' {
  /** Only the web build imports fonts, and there each is its address. */
  const url: string;
  export default url;
}
