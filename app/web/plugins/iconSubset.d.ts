declare module 'virtual:icon-subset' {
  export const glyphMap: Record<string, number>;
  export const fontUrl: string;
}
