/** A phone has one window, so nothing else changes what is stored. */
export function onChangedElsewhere() {}
