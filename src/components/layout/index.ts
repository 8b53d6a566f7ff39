// What screens lay themselves out with.
export * from './AboveKeyboard';
export * from './AppText';
export * from './buttons';
export * from './Columns';
export * from './FigureLine';
export * from './GivesWay';
export * from './Icon';
export * from './layouts';
export * from './Pager';
export * from './Panel';
export * from './PhotoImage';
export * from './Scroller';
export * from './Shell';
export * from './TopBar';
export * from './Touchable';
export * from './useBrowserBack';
export * from './useScreenWidth';
