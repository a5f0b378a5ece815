import type { SecretPattern } from './types';

/** Tokens that their prefix identifies, wherever they appear. */
const TOKEN_FORMATS: Record<string, RegExp> = {
  '1Password': /ops_eyJ[\w+/=-]{40,}/,
  age: /AGE-SECRET-KEY-1[A-Z\d]{20,}/,
  'Anthropic and OpenAI': /sk-(?:(?:ant|proj|svcacct|admin|or)-[\w-]{20,}|[A-Za-z\d]{20,})/,
  Atlassian: /AT(?:ATT|CTT|BB)[\w=-]{24,}/,
  'AWS access key ID': /(?:AKIA|ASIA|ABIA|ACCA)[A-Z\d]{16}\b/,
  'Azure client secret': /[\w~.]{3}\dQ~[\w~.-]{31,34}/,
  Brevo: /x(?:key|smtp)sib-[\w-]{40,}/,
  'Cloudflare Tunnel': /eyJhIjoi[\w+/=-]{60,}/,
  Databricks: /dapi[a-f\d]{32}/,
  DigitalOcean: /do[opr]_v1_[A-Za-z\d]{32,}/,
  Docker: /(?:dckr_[po]at_|SWMTKN-1-|SWMKEY-1-)[\w+/-]{20,}/,
  Doppler: /dp\.(?:pt|st|sa|ct)\.[\w.-]{30,}/,
  GitHub: /(?:gh[pousr]_|github_pat_)\w{20,}/,
  GitLab: /(?:gl(?:pat|dt|rt|ptt|cbt|oas|soat|agent)-|GR1348941)[\w-]{16,}(?:\.\w+){0,2}/,
  Google: /(?:AIza|GOCSPX-|ya29\.(?:c\.)?|1\/\/0)[\w-]{24,}/,
  Grafana: /gl(?:sa|c)_[\w+/=]{24,}/,
  'HashiCorp Vault': /hv[sbr]\.[\w-]{20,}/,
  'HCP Terraform': /[A-Za-z\d]{14}\.atlasv1\.[\w=-]{40,}/,
  'JSON Web Token': /eyJ[\w-]{8,2048}\.[\w-]{8,}(?:\.[\w-]+){0,3}/,
  k3s: /K10[a-f\d]{64}::\S+/,
  Mailchimp: /[a-f\d]{32}-us\d{1,2}\b/,
  Mailgun: /key-[a-f\d]{32}\b/,
  'New Relic': /NR(?:AK|AA|II)-[\w-]{24,}/,
  'npm, Groq, Hugging Face and others':
    /(?:npm|gsk|hf|r8|sbp|nfp|rubygems|lin_api|ntn|shp(?:at|ca|pa|ss))_[A-Za-z\d]{30,}/,
  'Perplexity, Pulumi and xAI': /(?:pplx|pul|xai)-[A-Za-z\d]{36,}/,
  PlanetScale: /pscale_(?:pw|tkn|oauth)_[\w.-]{24,}/,
  Postman: /PMAK-[\w-]{40,}/,
  PyPI: /pypi-Ag[\w-]{30,}/,
  SendGrid: /SG\.[\w-]{16,}(?:\.[\w-]+)?/,
  Sentry: /sntry[su]_[\w+/=]{30,}/,
  Slack: /(?:xox[abeoprs]|xapp)-[\w-]{10,}/,
  Square: /sq0(?:atp|csp)-[\w-]{20,}/,
  Stripe: /(?:[sr]k_(?:live|test)|whsec)_[A-Za-z\d]{16,}/,
  Tailscale: /tskey-[\w-]{16,}/,
  Telegram: /(?:bot)?\d{8,10}:AA[\w-]{30,}/,
};

const TOKEN_ALTERNATIVES = Object.values(TOKEN_FORMATS)
  .map(format => format.source)
  .join('|');

export const VENDOR_TOKEN_PATTERN: SecretPattern = {
  name: 'vendor token',
  pattern: new RegExp(`(^|\\\\n|%3D|%20|[^\\w-])(${TOKEN_ALTERNATIVES})`, 'g'),
};
