/** Lets a tap be heard and a frame be drawn. */
export function pause(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve));
}
