/** Route name to screen component. Every tab's stack registers these. */
export const sessionRoutes = {};
