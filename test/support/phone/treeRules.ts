import { readFileSync } from 'node:fs';
import { Platform, StyleSheet } from 'react-native';
import NATIVE_STYLES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

// What a browser and Jest both accept, and a phone does not. Each rule names the source that it was read in.

const ANDROID_ROLES = /enum class AccessibilityRole {(.*?);/s
  .exec(
    readFileSync(
      'node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react/uimanager/ReactAccessibilityDelegate.kt',
      'utf8',
    ),
  )[1]
  .toLowerCase()
  .match(/\w+/g);

const styleOf = (view) => StyleSheet.flatten(view.props.style) ?? {};
const viewsIn = (view) => (view.children ?? []).filter((child) => typeof child !== 'string');
const textOf = (node) => (typeof node === 'string' ? node : (node.children ?? []).map(textOf).join(''));
const holds = (view, test) => viewsIn(view).some((child) => test(child) || holds(child, test));

const isInput = ({ type }) => type === 'TextInput';
const isControl = (view) => isInput(view) || view.props.onClick;
const scrolls = ({ type }) => type === 'RCTScrollView';

/** Each is true of a view at fault. `holders` are the views around it, the nearest first. */
const RULES = {
  'text outside Text is not drawn (ReactFabric, createTextInstance)': (view) =>
    view.type !== 'Text' && view.children?.some((child) => typeof child === 'string'),

  'a phone drops this style, or cannot read its value (ReactNativeStyleAttributes.js)': (view) =>
    Object.entries(styleOf(view)).some(
      ([key, value]) =>
        !(key in NATIVE_STYLES) ||
        (key !== 'boxShadow' && /^(NaN|-?Infinity|fixed|sticky|grid)$|\d(px|r?em|v[hw])\b/.test(`${value}`)),
    ),

  'Android throws on this role (ReactAccessibilityDelegate.kt)': ({ props: { accessibilityRole } }) =>
    accessibilityRole && !ANDROID_ROLES.includes(accessibilityRole),

  'a range takes whole numbers (AccessibilityPrimitives.h)': ({ props }) =>
    !Number.isInteger(props['aria-valuenow'] ?? props.accessibilityValue?.now ?? 0),

  'without a label, TalkBack goes on reading only "busy" (BaseViewManager.java)': ({ props }) =>
    props.accessible && props['aria-busy'] !== undefined && !props['aria-label'],

  'VoiceOver cannot reach a control inside an accessible view (RCTViewComponentView.mm)': (view, holders) =>
    isControl(view) && holders.some(({ props }) => props.accessible),

  'fitted text shrinks as far as 4 points (RCTTextLayoutManager.mm)': (view) =>
    view.props.adjustsFontSizeToFit && textOf(view).length > 24,

  'on Android, this input keeps a drag from scrolling the page (ReactEditText.kt)': (view) =>
    Platform.OS === 'android' &&
    isInput(view) &&
    !view.props.multiline &&
    ['right', 'center'].includes(styleOf(view).textAlign),

  'in landscape, Android’s own editor covers the screen (ReactEditText.kt)': (view) =>
    isInput(view) && !view.props.disableFullscreenUI,

  'on iOS, the keyboard covers an input outside a Scroller (RCTScrollViewComponentView.mm)': (
    view,
    holders,
  ) => isInput(view) && holders.some((holder) => scrolls(holder) && !holder.props.onFocus),

  'the first tap here only closes the keyboard (ScrollView.js)': (view, holders) =>
    scrolls(view) &&
    view.props.keyboardShouldPersistTaps !== 'handled' &&
    holders.some((holder) => ['main', 'dialog'].includes(holder.props.role) && holds(holder, isInput)),

  'a list inside a scroll view draws all its rows (VirtualizedList.js)': (view, holders) =>
    view.props.getItem && holders.some(scrolls),
};

/** The rules that a drawn tree breaks, each with the words of the view that breaks it. */
export function phoneFaultsIn(view, holders = []) {
  const around = [view, ...holders];
  return [
    ...Object.keys(RULES)
      .filter((rule) => RULES[rule](view, holders))
      .map((rule) => `${view.props['aria-label'] ?? textOf(view).slice(0, 40)}: ${rule}`),
    ...viewsIn(view).flatMap((child) => phoneFaultsIn(child, around)),
  ];
}
