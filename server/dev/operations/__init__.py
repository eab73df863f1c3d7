"""A valid request for every API operation, shared by the permission matrix and the benchmark."""
