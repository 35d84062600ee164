"""Loads a catalogue of any size, with members, orders, claims and messages in proportion."""
