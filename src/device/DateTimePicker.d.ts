// Metro resolves the platform's file. TypeScript resolves this one.
export { DateTimePicker } from './DateTimePicker.ios';
