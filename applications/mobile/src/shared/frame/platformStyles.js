// Phones need no styles beyond the theme.
