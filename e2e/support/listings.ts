export const getCard = (page, title) => page.getByRole('button', { name: `${title}, ` });

export const getHeart = (page, title) =>
  page.getByRole('checkbox', { name: `Save ${title}`, exact: true });
