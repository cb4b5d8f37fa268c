/** Hermes implements `atob` natively, but React Native's types omit it. */
declare function atob(base64: string): string;
