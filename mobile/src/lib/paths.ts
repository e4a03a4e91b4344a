function createPathBuilder(basePath: string): (id: string) => string {
  return (id) => `${basePath}/${encodeURIComponent(id)}`;
}

export const getContactPath = createPathBuilder('/contacts');
export const getBusinessPath = createPathBuilder('/businesses');
export const getFavouritePath = createPathBuilder('/favourites');
export const getEventPath = createPathBuilder('/events');
export const getNewsItemPath = createPathBuilder('/news');
export const getThreadPath = createPathBuilder('/mailbox');
export const getReceiptPath = createPathBuilder('/services/certificates');
export const getNoticePath = createPathBuilder('/services/notices');
