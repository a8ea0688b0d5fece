import { parseSync, types } from '@babel/core';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const TEXT_PROPS =
  /^(aria-label|label|title|subtitle|placeholder|hint|message)$/;
const WORD_PATTERN = /[a-z]{2}/;

const listSourceNodes = () => {
  const nodes = [];
  for (const name of readdirSync('src', { recursive: true })) {
    if (name.endsWith('.js') && !name.endsWith('.test.js')) {
      const source = readFileSync(path.join('src', name), 'utf8');
      const ast = parseSync(source, {
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
      });
      types.traverseFast(ast, node => {
        nodes.push(node);
      });
    }
  }
  return nodes;
};

const getRenderedText = node => {
  if (types.isJSXAttribute(node) && TEXT_PROPS.test(node.name.name)) {
    return node.value?.value ?? '';
  }
  return types.isJSXText(node) ? node.value : '';
};

const isTranslationCall = node =>
  types.isCallExpression(node) &&
  (node.callee.property ?? node.callee).name === 't' &&
  types.isStringLiteral(node.arguments[0]);

/** Parses the app's source. In `literals`, each `${…}` of a template literal is a `*`. */
export const readSourceStrings = () => {
  const nodes = listSourceNodes();
  return {
    translatedKeys: nodes
      .filter(isTranslationCall)
      .map(node => node.arguments[0].value),
    literals: [
      ...nodes
        .filter(node => types.isStringLiteral(node))
        .map(node => node.value),
      ...nodes
        .filter(node => types.isTemplateLiteral(node))
        .map(node => node.quasis.map(quasi => quasi.value.cooked).join('*')),
    ],
    renderedTexts: nodes
      .map(getRenderedText)
      .filter(text => WORD_PATTERN.test(text)),
  };
};
