/** Babel plugin: `import(path)` becomes a deferred `require`, which is also what a Metro bundle does. */
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath }) {
      const [modulePath] = parentPath.node.arguments;
      const wrapModule = parentPath.hub.addHelper('interopRequireWildcard');
      parentPath.replaceWith(
        template.expression.ast`Promise.resolve().then(() => ${wrapModule}(require(${modulePath})))`,
      );
    },
  },
});
