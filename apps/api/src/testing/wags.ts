export const wag = (from, to, body) => from.post(`/dogs/${to.dog.id}/wag`, body);
