export * from './buildRouteUrl';
export * from './route';
export * from './systemRoutes';
