// Only a browser has a content security policy.
export {};
