import { Platform, StyleSheet, type ViewStyle } from 'react-native';

/** React Navigation toggles `visibility` and `pointerEvents`, which in a browser restyles every descendant. */
function createSceneStyle(webStyle?: object): ViewStyle {
  return {
    flex: 1,
    ...Platform.select({ web: { visibility: 'visible', pointerEvents: 'auto', ...webStyle } as ViewStyle }),
  };
}

/** A browser only covers an unfocused scene. Hiding it also takes it out of the keyboard's reach. */
export const sceneStyles = StyleSheet.create({
  focused: createSceneStyle(),
  /** Is laid out, so that it opens quickly the first time. */
  preloading: createSceneStyle({ visibility: 'hidden' }),
  /** Keeps its last layout at no cost to later frames. */
  hidden: createSceneStyle({ contentVisibility: 'hidden' }),
});
