/** Jest runs CommonJS. This Babel plugin converts the module syntax that the app's preset keeps. */
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath }) {
      const [specifier] = parentPath.node.arguments;
      parentPath.replaceWith(
        template.expression.ast`Promise.resolve().then(() => require(${specifier}))`,
      );
    },
    MetaProperty(path) {
      if (path.node.meta.name !== 'import') return;
      path.replaceWith(
        template.expression
          .ast`({ url: require('node:url').pathToFileURL(__filename).href, dirname: __dirname })`,
      );
    },
  },
});
