import type { NewsRecord } from '@chamberline/contract/office/content';
import { getRelativeInstant } from './relative-time';

const SITE_URL = 'https://riverton-chamber.example';

export const SAMPLE_NEWS: NewsRecord[] = [
  {
    id: 'news-energy-grant',
    title: 'Energy grant opens for firms with up to 50 staff',
    publishedAt: getRelativeInstant(-1, '09:00'),
    body: `<p>The region will pay <strong>30% of the cost, up to €15,000</strong>, of work that lowers a small firm's energy use.</p>
<h2>What is covered</h2>
<ul><li>Heat pumps and heat recovery</li><li>Roof panels and storage</li><li>Lighting, cooling and compressed air</li></ul>
<p>Apply <em>before</em> you place an order. The <a href="${SITE_URL}/grants/energy">application form</a> takes about twenty minutes, and our funding desk will check it with you.</p>`,
    url: `${SITE_URL}/news/energy-grant`,
  },
  {
    id: 'news-certificates-of-origin',
    title: 'Certificates of origin are now issued the same day',
    publishedAt: getRelativeInstant(-2, '11:30'),
    body: `<p>Apply online by 14:00 and you can print your certificate of origin that afternoon. The fee stays the same.</p>
<ol><li>Upload the commercial invoice.</li><li>Add your supplier's declaration for goods that you did not make.</li><li>Print the signed certificate.</li></ol>
<p>The counter at Chamber House stays open for documents that need a stamp.</p>`,
    url: `${SITE_URL}/news/certificates-of-origin`,
  },
  {
    id: 'news-directory-scam',
    title: 'Warning: fake invoices for directory entries',
    publishedAt: getRelativeInstant(-4, '08:15'),
    body: `<p>Several members have received an invoice for €890 from a "Central Trade Register". <strong>Do not pay it, and do not sign the form.</strong></p>
<p>Your entry in the chamber's company directory is free. If you have already replied, call us on <a href="tel:+442079460000">+44 20 7946 0000</a> and we will help you contest the contract.</p>`,
    url: `${SITE_URL}/news/directory-scam`,
  },
  {
    id: 'news-bridge-closure',
    title: 'Mill Bridge closes to lorries for six weeks',
    publishedAt: getRelativeInstant(-6, '15:00'),
    body: `<p>From next month, vehicles over 3.5 tonnes must use the northern bypass while Mill Bridge is repaired. Allow fifteen minutes more for deliveries to the old town.</p>
<p>At the chamber's request, the loading bays in Market Square will stay open until 12:00 during the works.</p>`,
    url: `${SITE_URL}/news/bridge-closure`,
  },
  {
    id: 'news-apprentice-record',
    title: 'More new apprentices than in any of the last ten years',
    publishedAt: getRelativeInstant(-9, '10:00'),
    body: `<p>Firms in the region took on 1,240 first-year apprentices, 8% more than a year ago. Electrical work, joinery and retail lead the list.</p>
<p>Training for the first time? Our apprenticeship office will visit your firm and go through the approval with you.</p>`,
    url: `${SITE_URL}/news/apprentice-record`,
  },
  {
    id: 'news-business-survey',
    title: 'Business survey: orders steady, skilled staff still scarce',
    publishedAt: getRelativeInstant(-13, '09:30'),
    body: `<p>Of the 610 firms that answered our quarterly survey, two in three expect orders to hold or rise.</p>
<h2>The main concerns</h2>
<ul><li>Finding skilled staff: 58%</li><li>Labour costs: 47%</li><li>Energy prices: 39%</li></ul>`,
    url: `${SITE_URL}/news/business-survey`,
  },
  {
    id: 'news-model-contracts',
    title: 'Model employment contracts have been revised',
    publishedAt: getRelativeInstant(-18, '13:00'),
    body: `<p>Our legal desk has revised all twelve <a href="${SITE_URL}/law/model-contracts">model contracts</a>, with new clauses on working from home and on repaying training costs.</p>
<p>Contracts that are already signed stay valid.</p>`,
    url: `${SITE_URL}/news/model-contracts`,
  },
  {
    id: 'news-trade-mission',
    title: 'Twelve places on the trade mission to Scandinavia',
    publishedAt: getRelativeInstant(-24, '10:45'),
    body: `<p>Makers of furniture, timber buildings and fine food can meet buyers in Copenhagen and Gothenburg. The chamber arranges the meetings and pays half of the travel costs.</p>
<p>To be considered, send a short profile of your firm to <a href="mailto:service@riverton-chamber.example">service@riverton-chamber.example</a>.</p>`,
    url: `${SITE_URL}/news/trade-mission`,
  },
  {
    id: 'news-late-payment',
    title: 'A customer pays late: three steps that work',
    publishedAt: getRelativeInstant(-31, '08:00'),
    body: `<ol><li><strong>Call</strong> within a week. Most late invoices were simply mislaid.</li><li><strong>Write once</strong>, with a date and the interest that you will charge.</li><li><strong>Apply for a payment order</strong> when that date has passed.</li></ol>
<p>Our legal desk has a letter for each step.</p>`,
    url: `${SITE_URL}/news/late-payment`,
  },
];
