export type Compass = {
  /**
   * Reports the degrees clockwise from north that the top of the phone points at, until the
   * returned function is called. A device without a compass reports nothing.
   */
  watchHeading: (listener: (heading: number) => void) => () => void;
};
