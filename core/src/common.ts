// The web app's entry: the index without the list reader, which would otherwise load with every page.
export * from './accounts';
export * from './bring/amounts';
export * from './bring/limits';
export * from './eventLinks';
export * from './events';
export * from './places';
export * from './rules';
export * from './text';
export * from './time';
export * from './timeText';
export * from './topics';
