"""Courses, materials, answer keys, solutions and search."""
