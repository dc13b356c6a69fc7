export * as t from './en';
