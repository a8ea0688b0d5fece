// Mustache templates. Only `stylesheet` is inserted without escaping.

// The Android library logs the first 4 KB of the HTML, so the stylesheet and its fonts come first.
export const DOCUMENT_TEMPLATE = `<!DOCTYPE html>
<html lang="{{language}}">
<head>
  <meta charset="utf-8">
  <meta name="format-detection" content="telephone=no">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'">
  <style>{{{stylesheet}}}</style>
  <title>{{title}}</title>
</head>
<body>
  <div class="band"><div></div></div>
  <header>
    {{#logo}}
    <img class="logo {{#isLight}}light{{/isLight}}" alt="" src="data:image/png;base64,{{pngBase64}}">
    {{/logo}}
    <strong>{{organisationName}}</strong>
  </header>
  <h1><bdi>{{title}}</bdi></h1>
  <p class="subtitle">{{subtitle}}</p>
  <div class="summary">
    <div class="author"><strong>{{author}}</strong>{{createdAt}}</div>
    {{#score}}
    <div class="score"><strong>{{score}}</strong>{{scoreLabel}}</div>
    {{/score}}
  </div>
  {{#deletionNote}}<p class="note">{{deletionNote}}</p>{{/deletionNote}}
  {{#blocks}}
  <section class="{{#isChecklist}}checklist{{/isChecklist}}">
    {{#heading}}
    <h2>{{#headingScore}}<span class="headingScore">{{headingScore}}</span>{{/headingScore}}<bdi>{{heading}}</bdi></h2>
    {{/heading}}
    {{#table}}{{> table}}{{/table}}
    {{#answers}}{{> answer}}{{/answers}}
  </section>
  {{/blocks}}
  <footer>{{#footerLines}}<p>{{.}}</p>{{/footerLines}}</footer>
</body>
</html>`;

export const PARTIALS = {
  answer: `<div class="answer {{^pictures}}textual{{/pictures}} {{#isLong}}long{{/isLong}}">
  <div class="label" dir="auto">{{label}}</div>
  <div class="value">
    {{#text}}<p class="text {{#tone}}pill {{tone}}{{/tone}}">{{text}}</p>{{/text}}
    {{#pictures}}{{> picture}}{{/pictures}}
  </div>
</div>`,

  picture: `<figure class="{{kind}}">
  {{#uri}}<img alt="{{missingText}}" src="{{uri}}">{{/uri}}
  {{^uri}}<p class="missing">{{missingText}}</p>{{/uri}}
  <p class="caption text">{{caption}}</p>
  <p class="details">{{details}}</p>
</figure>`,

  table: `<table>
  <thead>
    <tr>{{#columns}}<th class="text {{#isNumeric}}numeric{{/isNumeric}}">{{text}}</th>{{/columns}}</tr>
  </thead>
  {{#rows}}
  <tr>{{#cells}}<td class="text {{#isNumeric}}numeric{{/isNumeric}}">{{text}}</td>{{/cells}}</tr>
  {{/rows}}
</table>`,
};
