/** A Babel plugin that compiles `import()` to `require()`, because Jest's sandbox lacks the former. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(path, state) {
      if (!path.get('callee').isImport()) return;
      const addInterop = state.addHelper('interopRequireWildcard');
      const [specifier] = path.node.arguments;
      path.replaceWith(
        template.expression.ast`Promise.resolve().then(() => ${addInterop}(require(${specifier})))`,
      );
    },
  },
});
