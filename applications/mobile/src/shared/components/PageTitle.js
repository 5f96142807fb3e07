// A phone has no tab to name.
export const PageTitle = () => null;
