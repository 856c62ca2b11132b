/** A phone runs one copy of the app, so nothing else writes to its storage. */
export const onChangeInOtherTab: (
  key: string,
  listener: () => void,
) => void = () => undefined;
