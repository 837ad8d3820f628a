/** A Babel plugin. Metro turns `import()` into a deferred `require`; Jest's CommonJS mode does not. */
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath }) {
      const [source] = parentPath.node.arguments;
      parentPath.replaceWith(
        template.expression
          .ast`Promise.resolve().then(() => ${this.addHelper('interopRequireWildcard')}(require(${source})))`,
      );
    },
  },
});
