/** The browser's own elements draw in a fraction of the time of react-native-svg's wrappers, and lists hold dozens. */
export const Drawing = ({ paths, style, ...frame }) => (
  <svg aria-hidden style={{ flexShrink: 0, ...style }} {...frame}>
    {paths.map((path, index) => (
      <path key={index} {...path} />
    ))}
  </svg>
);
