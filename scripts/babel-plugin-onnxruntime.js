/** Makes onnxruntime-web's ES module build run inside a worker that Metro bundles. */
module.exports = ({ template, types }) => ({
  visitor: {
    // Expo's polyfill for `import.meta` is not installed in workers.
    MetaProperty(path) {
      if (path.node.meta.name === 'import')
        path.replaceWith(template.expression.ast`({ url: self.location.href })`);
    },
    // Metro rejects `import(variable)`, and does not recognize the minified `webpackIgnore:true`.
    Import(path) {
      types.addComment(path.parent.arguments[0], 'leading', '@metro-ignore');
    },
  },
});
