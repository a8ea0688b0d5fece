// A section has no input of its own: Form fill shows it as a page.
export default { icon: 'view-agenda-outline' };
