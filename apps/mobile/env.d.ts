/// <reference types="expo/types" />
/// <reference types="react-native-css/types" />

declare module '@assets/*' {
  const asset: number;

  export default asset;
}
