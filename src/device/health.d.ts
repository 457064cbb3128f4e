// Metro resolves the platform's file. TypeScript resolves this one.
export { createHealth } from './health.ios';
