export { ApiContext, useApi } from './context';
export { ApiError, createApi, useReachable, type Api, type CallInput } from './http';
export { usePhoto } from './photos';
export { createQueryClient, keyOf, useRead, useReadAll, useReadPages, type ItemOf } from './reads';
export { refreshAll, refreshBriefly, useDownload, useWrite } from './writes';
