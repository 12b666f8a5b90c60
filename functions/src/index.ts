// Global options apply only to functions that are defined after them.
import './platform/global-options';

export * from './analytics';
export * from './cycles';
export * from './directory';
export * from './feedback';
export * from './feedback-requests';
export * from './members';
export * from './notifications';
export * from './one-on-ones';
export * from './organisations';
export * from './privacy';
export * from './profile';
export * from './recognition';
export * from './reviews';
export * from './roster';
export * from './sign-in';
