"""The demo marketplace: content in data/, pictures in pictures/, and the seed that loads them."""
