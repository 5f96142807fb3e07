const ICON_SET = '@mdi/js';

/** A Babel plugin that turns each imported icon into its path, so that the other 7,000 (2.7 MB) stay out of the app. */
module.exports = ({ types }) => ({
  name: 'inline-icons',
  visitor: {
    ImportDeclaration(path) {
      if (path.node.source.value !== ICON_SET) return;
      const icons = require(ICON_SET);
      for (const { imported, local } of path.node.specifiers) {
        const drawing = icons[imported?.name];
        if (!drawing) throw path.buildCodeFrameError(`${ICON_SET} has no icon named ${local.name}.`);
        for (const use of path.scope.getBinding(local.name).referencePaths) {
          use.replaceWith(types.stringLiteral(drawing));
        }
      }
      path.remove();
    },
  },
});
