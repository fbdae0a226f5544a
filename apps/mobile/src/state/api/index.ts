export { api } from './api';
export * from './playersApi';
export { requestJson } from './requestJson';
export { useQueryState, type DataState } from './useQueryState';
