/** Jest lacks Metro's `require.context`, so point it at the stand-in that expo-router ships. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      if (!call.get('callee').matchesPattern('require.context')) return;
      const [folder, deep, pattern] = call.node.arguments;
      call.replaceWith(template.expression.ast`
        require('expo-router/build/testing-library/require-context-ponyfill').default(
          require('path').resolve(__dirname, ${folder}), ${deep}, ${pattern})`);
    },
  },
});
